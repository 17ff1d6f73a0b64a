/* The program has no variables outside the stack, which it inherits from the bootloader. */
  .text
  .balign 4
  .global start
start:
#ifdef __XTENSA__
  /* Mask interrupts and turn register windows off: an ESP32 then runs ESP8266 code. */
  movi a2, 15
  wsr.ps a2
  rsync
#endif
  j main
