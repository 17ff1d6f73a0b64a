import esp32 from '../assets/samples/esp32.bin';
import esp32c2 from '../assets/samples/esp32c2.bin';
import esp32c3 from '../assets/samples/esp32c3.bin';
import esp32c5 from '../assets/samples/esp32c5.bin';
import esp32c6 from '../assets/samples/esp32c6.bin';
import esp32c61 from '../assets/samples/esp32c61.bin';
import esp32h2 from '../assets/samples/esp32h2.bin';
import esp32p4 from '../assets/samples/esp32p4.bin';
import esp32s2 from '../assets/samples/esp32s2.bin';
import esp32s3 from '../assets/samples/esp32s3.bin';
import esp8266 from '../assets/samples/esp8266.bin';

/** Asset ids of the sample firmware, by chip family. The bytes are read only on "Add sample". */
export const SAMPLE_ASSETS: Record<string, number> = {
  ESP8266: esp8266,
  ESP32: esp32,
  'ESP32-S2': esp32s2,
  'ESP32-S3': esp32s3,
  'ESP32-C2': esp32c2,
  'ESP32-C3': esp32c3,
  'ESP32-C5': esp32c5,
  'ESP32-C6': esp32c6,
  'ESP32-C61': esp32c61,
  'ESP32-H2': esp32h2,
  'ESP32-P4': esp32p4,
};
