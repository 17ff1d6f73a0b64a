/* The addresses and clocks of each chip arrive as macros from targets.ts. */
#include "board.h"

#define REG(address) (*(volatile uint32_t *)(address))

#define BAUD 115200
#define UART_DIVIDER REG(UART_BASE + 0x14)
#define UART_QUEUED_BYTES ((REG(UART_BASE + 0x1c) >> 16) & 0xff)
#define UART_QUEUE_LIMIT 120
#ifndef UART_FIFO
#define UART_FIFO UART_BASE
#endif

#ifdef CRYSTAL_MHZ_REG
/* Bit 0 of that register is an unrelated flag; crystals are an even number of MHz. */
#define UART_CLOCK_MHZ (REG(CRYSTAL_MHZ_REG) & 0xfe)
#endif

#define USB_FIFO REG(USB_BASE)
#define USB_STATE REG(USB_BASE + 4)
#define USB_SEND (1u << 0)
#define USB_HAS_ROOM (1u << 1)

#define WATCHDOG_KEY 0x50d83aa1
#define ESP8266_WATCHDOG_ENABLED (1u << 0)

#define BOOT_LOG_DRAIN_MS 100

static void stop_watchdog(void) {
#ifdef WATCHDOG_LOCK
  /* An ESP-IDF bootloader stops the timer watchdog, sets the super watchdog to feed
     itself, and leaves only the RTC watchdog running for the app. */
  REG(WATCHDOG_LOCK) = WATCHDOG_KEY;
  REG(WATCHDOG_CONFIG) = 0;
  REG(WATCHDOG_LOCK) = 0;
#else
  REG(WATCHDOG_CONFIG) &= ~ESP8266_WATCHDOG_ENABLED;
#endif
}

void board_start(void) {
  stop_watchdog();
  board_wait_ms(BOOT_LOG_DRAIN_MS);
#ifdef UART_CLOCK_MHZ
  UART_DIVIDER = (UART_CLOCK_MHZ * 1000000 + BAUD / 2) / BAUD;
#endif
}

void board_write(char byte) {
  while (UART_QUEUED_BYTES >= UART_QUEUE_LIMIT) {
  }
  REG(UART_FIFO) = byte;
#ifdef USB_BASE
  if (USB_STATE & USB_HAS_ROOM) {
    USB_FIFO = byte;
  }
#endif
}

void board_flush(void) {
#ifdef USB_BASE
  USB_STATE = USB_SEND;
#endif
}

#ifdef __XTENSA__

/* The ESP32 ROMs use a calling convention that the ESP8266 compiler lacks, so count cycles. */
static uint32_t cycle_count(void) {
  uint32_t cycles;
  __asm__ volatile("rsr.ccount %0" : "=r"(cycles));
  return cycles;
}

void board_wait_ms(uint32_t ms) {
  const uint32_t start = cycle_count();
  while (cycle_count() - start < ms * CPU_MHZ * 1000) {
  }
}

#else

void board_wait_ms(uint32_t ms) {
  void (*const rom_delay_us)(uint32_t) = (void (*)(uint32_t))ROM_DELAY_US;
  rom_delay_us(ms * 1000);
}

#endif
