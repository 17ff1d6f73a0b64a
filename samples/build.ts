import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { appImage, esp8266Image, type Program } from './image';
import { fileStem, TARGETS, type Target } from './targets';

const SOURCE_DIR = path.join(__dirname, 'hello');
const BUILD_DIR = path.join(__dirname, 'build');
const ASSET_DIR = path.join(__dirname, '..', 'assets', 'samples');

const SOURCES = ['start.S', 'main.c', 'board.c'];
const FLAGS = ['-std=c17', '-Os', '-Wall', '-Wextra', '-Werror', '-ffreestanding', '-nostdlib'];
const ELF_ENTRY_OFFSET = 24;

const TOOLCHAINS = {
  xtensa: { prefix: 'xtensa-lx106-elf', debianPackage: 'gcc-xtensa-lx106', flags: [] },
  riscv: {
    prefix: 'riscv64-unknown-elf',
    debianPackage: 'gcc-riscv64-unknown-elf',
    flags: ['-march=rv32imc', '-mabi=ilp32'],
  },
};

function runTool({ core }: Target, tool: string, args: string[]): void {
  const { prefix, debianPackage } = TOOLCHAINS[core];
  try {
    execFileSync(`${prefix}-${tool}`, args, { cwd: SOURCE_DIR, stdio: 'inherit' });
  } catch (error) {
    const missing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    console.error(
      missing ? `${prefix}-${tool} is missing. Debian has it in ${debianPackage}.` : String(error),
    );
    process.exit(1);
  }
}

function readSection(target: Target, elf: string, section: string): Buffer {
  runTool(target, 'objcopy', ['-O', 'binary', '-j', section, elf, elf + section]);
  return readFileSync(elf + section);
}

function compile(target: Target): Program {
  const elf = path.join(BUILD_DIR, `${fileStem(target)}.elf`);
  runTool(target, 'gcc', [
    ...FLAGS,
    ...TOOLCHAINS[target.core].flags,
    `-DFAMILY="${target.family}"`,
    ...Object.entries(target.macros).map(([name, value]) => `-D${name}=${value}u`),
    `-Wl,--defsym=CODE_RAM=${target.codeRam},--defsym=DATA_RAM=${target.dataRam},-T,link.ld`,
    ...SOURCES,
    `-o${elf}`,
  ]);
  return {
    entry: readFileSync(elf).readUInt32LE(ELF_ENTRY_OFFSET),
    segments: [
      { address: target.codeRam, data: readSection(target, elf, '.text') },
      { address: target.dataRam, data: readSection(target, elf, '.rodata') },
    ],
  };
}

mkdirSync(BUILD_DIR, { recursive: true });
for (const target of TARGETS) {
  const program = compile(target);
  const image = target.app ? appImage(program, target.app) : esp8266Image(program);
  const name = `${fileStem(target)}.bin`;
  writeFileSync(path.join(ASSET_DIR, name), image);
  console.log(`${name}: ${image.length} bytes`);
}
