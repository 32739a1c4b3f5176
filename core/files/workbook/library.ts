// Reading and writing share a zip library, so they load as one piece. Import this with `import()`.
// Only the app opens workbooks, so its package.json lists their libraries and the server goes without.
export { readWorkbook } from './read';
export { writeWorkbook } from './write';
