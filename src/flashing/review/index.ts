export { bringsBootloader } from './overlay';
export { placeJob } from './place';
export { reviewJob } from './review';
export { surveyBoard } from './survey';
export type { BoardProbe, BoardSurvey, Finding, Fix } from './types';
