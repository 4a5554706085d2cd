import { Asset } from 'expo-asset';

import modelAsset from '../assets/models/garment.tflite';
import { createModelRuntime, type RunInference } from '../services/cutout/model';
import type { ModelRuntime } from '../services/interfaces';

async function loadModel(): Promise<RunInference> {
  // Importing the package creates native objects, so the import waits for the first cutout.
  const { loadTensorflowModel } = await import('react-native-fast-tflite');
  // Version 3.0.1 cannot open an Android release resource, but can open a local copy of it.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  if (!localUri) {
    throw new Error('Asset.downloadAsync returned no localUri for garment.tflite');
  }
  const model = await loadTensorflowModel({ url: localUri }, []);

  return async (input) => {
    const [output] = await model.run([input]);
    if (!output) {
      throw new Error('TfliteModel.run returned no output tensor');
    }
    return new Float32Array(output);
  };
}

export function createNativeModelRuntime(): ModelRuntime {
  return createModelRuntime(loadModel);
}
