ENTRY(start)

SECTIONS {
  .text CODE_RAM : { *(.literal .literal.* .text .text.*) . = ALIGN(4); }
  .rodata DATA_RAM : { *(.rodata .rodata.* .srodata .srodata.*) . = ALIGN(4); }
  .variables : { *(.data .data.* .sdata .sdata.* .bss .bss.* .sbss .sbss.*) }
}

ASSERT(SIZEOF(.text) <= 0x1000, "Code runs into the data: most chips show one RAM at both addresses")
ASSERT(SIZEOF(.variables) == 0, "Nothing sets up global variables: keep them on the stack")
