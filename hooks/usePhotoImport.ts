import { useRef, useState } from 'react';

import { useServices } from '../contexts/AppContext';
import {
  createPendingImportTarget,
  type ImportTarget,
  type PickedFile,
} from '../services/import/pickedFiles';
import { AppError } from '../types/errors';
import { ignoreError } from '../utils/ignoreError';
import { pickDocumentFiles, pickLibraryFiles } from './photoPickers';
import { useFeedback } from './useFeedback';
import { useFileImporter } from './useFileImporter';

export type PhotoSource = 'library' | 'files';

type ImportState =
  | { phase: 'idle' }
  | { phase: 'choosingSource'; target: ImportTarget }
  | { phase: 'closingChooser'; target: ImportTarget; source: PhotoSource }
  | { phase: 'picking' }
  | { phase: 'importing'; fileIndex: number; fileCount: number };

export interface PhotoImport {
  state: ImportState;
  /** Without `slotId` the photos fill the pending slots from the first. */
  startImport(slotId?: string): void;
  chooseSource(source: PhotoSource): void;
  /** Call once the chooser has left the screen. Does nothing unless a source was chosen. */
  openPicker(): Promise<void>;
  cancelImport(): void;
}

export function usePhotoImport(
  itemId: string,
  { onImported }: { onImported?: () => void } = {},
): PhotoImport {
  const { keyValueStore } = useServices();
  const { showError } = useFeedback();
  const importPickedFiles = useFileImporter();
  const [state, setState] = useState<ImportState>({ phase: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  async function pickFiles(source: PhotoSource, target: ImportTarget): Promise<PickedFile[]> {
    if (source === 'files') {
      return pickDocumentFiles();
    }
    // The target is needed only for recovery, so a failed write must not block the import.
    await createPendingImportTarget(keyValueStore).write(target).catch(ignoreError);
    return pickLibraryFiles();
  }

  async function openPicker(): Promise<void> {
    if (state.phase !== 'closingChooser') {
      return;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    // A cancelled import rejects only after its decode, when another import may own the state.
    const setStateUnlessCancelled = (nextState: ImportState) => {
      if (!signal.aborted) {
        setState(nextState);
      }
    };

    setState({ phase: 'picking' });
    const files = await pickFiles(state.source, state.target).catch((cause: unknown) => {
      showError(new AppError('readFailed', { cause }));
      return [];
    });
    const { importedCount } = await importPickedFiles({
      ...state.target,
      files,
      signal,
      onFileStart: (fileIndex) =>
        setStateUnlessCancelled({ phase: 'importing', fileIndex, fileCount: files.length }),
    });
    setStateUnlessCancelled({ phase: 'idle' });
    if (importedCount > 0) {
      onImported?.();
    }
  }

  return {
    state,
    openPicker,
    startImport: (slotId) => setState({ phase: 'choosingSource', target: { itemId, slotId } }),
    chooseSource: (source) => {
      if (state.phase === 'choosingSource') {
        setState({ phase: 'closingChooser', target: state.target, source });
      }
    },
    cancelImport: () => {
      abortControllerRef.current?.abort();
      setState({ phase: 'idle' });
    },
  };
}
