interface SkiaObject {
  dispose(): void;
}

/** Registers `object` for disposal when the enclosing scope ends, and returns it. */
export type Track = <Tracked extends SkiaObject>(object: Tracked) => Tracked;

interface DisposalScope extends SkiaObject {
  track: Track;
}

/** `dispose` releases the objects in reverse order of tracking. */
function createDisposalScope(): DisposalScope {
  'worklet';
  const objects: SkiaObject[] = [];
  return {
    track: (object) => {
      objects.push(object);
      return object;
    },
    dispose: () => {
      while (objects.length > 0) {
        objects.pop()?.dispose();
      }
    },
  };
}

/** Runs the synchronous `task`, then disposes every object that it tracked, also on a throw. */
export function withDisposal<Result>(task: (track: Track) => Result): Result {
  'worklet';
  const scope = createDisposalScope();
  try {
    return task(scope.track);
  } finally {
    scope.dispose();
  }
}

export async function withAsyncDisposal<Result>(
  task: (track: Track) => Promise<Result>,
): Promise<Result> {
  const scope = createDisposalScope();
  try {
    return await task(scope.track);
  } finally {
    scope.dispose();
  }
}
