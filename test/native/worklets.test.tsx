import * as editorDrag from '../../imaging/editorDrag';
import { recordEditorFrame } from '../../imaging/recordEditorFrame';
import { panViewport, zoomViewport } from '../../imaging/viewport';

/** The Worklets Babel plugin lists what a worklet captures in its `__closure` property. */
function findNonWorklets(name: string, value: unknown): string[] {
  if (typeof value !== 'function') {
    return [];
  }
  if (!('__closure' in value)) {
    return [name];
  }
  return Object.entries(value.__closure as object).flatMap(([capturedName, capturedValue]) =>
    findNonWorklets(`${name} > ${capturedName}`, capturedValue),
  );
}

// A browser runs any function from a gesture. A phone's UI runtime throws unless it is a worklet.
test.each(Object.entries({ ...editorDrag, recordEditorFrame, panViewport, zoomViewport }))(
  '%s calls only worklets',
  (name, entryPoint) => {
    expect(findNonWorklets(name, entryPoint)).toEqual([]);
  },
);
