import { expo } from './expo';

const output = process.argv[2] ?? 'dist';
console.log(expo('export', '--platform', 'web', '--output-dir', output));
