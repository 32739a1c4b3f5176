import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';

/** Takes one square RGB picture, with values from 0 to 1, and gives the model's outputs in order. */
export type Model = (pixels: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** LiteRT's WebAssembly glue is CommonJS inside an ES package, so Node cannot load it by name. */
function importScripts(path: string) {
  const module = { exports: {} };
  const parameters = ['module', 'exports', 'require', '__dirname', '__filename'];
  compileFunction(readFileSync(path, 'utf8'), parameters)(
    module,
    module.exports,
    require,
    dirname(path),
    path,
  );
  Object.assign(globalThis, { ModuleFactory: module.exports });
}

/**
 * Starts LiteRT and returns its model loader. LiteRT is made for browsers, so this gives the thread
 * the globals of a web worker: call it once, and only in a worker thread.
 */
export async function startLiteRt(): Promise<(weights: Uint8Array) => Promise<Model>> {
  const silent = () => {};
  Object.assign(globalThis, {
    self: globalThis,
    GPUBuffer: class {},
    Module: { print: silent, printErr: silent },
    importScripts,
  });
  const { loadLiteRt, loadAndCompile, Tensor } = await import('@litertjs/core');

  // It looks for WebGPU, which we do not use, and prints a stack trace on finding none.
  const { warn } = console;
  console.warn = silent;
  await loadLiteRt(join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
  console.warn = warn;

  return async (weights) => {
    const model = await loadAndCompile(weights, { accelerator: 'wasm' });
    const { shape } = model.getInputDetails()[0]!;
    return async (pixels) => {
      const input = new Tensor(pixels, shape);
      const outputs = await model.run([input]).finally(() => input.delete());
      return outputs.map((output) => {
        const values = new Float32Array(output.toTypedArray());
        output.delete();
        return values;
      });
    };
  };
}
