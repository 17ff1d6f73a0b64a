#include "board.h"

#define COUNTS_PER_GREETING 5

static void print(const char *text) {
  while (*text) {
    board_write(*text++);
  }
}

/* Subtracts, because the ESP8266 has no divide instruction. */
static void print_number(uint32_t number) {
  static const uint32_t places[] = {1000000000, 100000000, 10000000, 1000000, 100000,
                                    10000,      1000,      100,      10};
  uint32_t rest = number;
  for (unsigned i = 0; i < sizeof places / sizeof *places; i++) {
    if (number < places[i]) {
      continue;
    }
    char digit = '0';
    for (; rest >= places[i]; rest -= places[i]) {
      digit++;
    }
    board_write(digit);
  }
  board_write('0' + rest);
}

int main(void) {
  board_start();
  /* A boot log at another baud leaves the console in the middle of a line. */
  print("\r\n");
  for (uint32_t count = 1;;) {
    print("Hello from Bootpin on " FAMILY "!\r\n");
    for (unsigned i = 0; i < COUNTS_PER_GREETING; i++) {
      print("count ");
      print_number(count++);
      print("\r\n");
      board_flush();
      board_wait_ms(1000);
    }
  }
}
