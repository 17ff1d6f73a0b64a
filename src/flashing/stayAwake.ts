/**
 * Keeps the screen on and the app running until the returned function is called.
 * `activity` is shown in Android's notification. It never throws: the job matters more.
 */
export type StayAwake = (activity: string) => () => void;
