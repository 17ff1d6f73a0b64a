#pragma once

#include <stdint.h>

/* Stops the watchdog and brings the serial port to 115200 baud. */
void board_start(void);

void board_write(char byte);

/* Hands what was written, at most 63 bytes, to a USB host. Never waits for one. */
void board_flush(void);

void board_wait_ms(uint32_t ms);
