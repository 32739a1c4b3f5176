// Reading and writing share a zip library, so they load as one piece. Import this with `import()`.
export { readWorkbook } from './read';
export { writeWorkbook } from './write';
