import type { SkiaApi } from '../../types/skia';

/** Wraps `skia`, and every object obtained through it, to list what has not been disposed. */
export function trackSkiaObjects(skia: SkiaApi) {
  const typeNamesByObject = new Map<object, string>();

  function wrapObject<Target extends object>(object: Target): Target {
    return new Proxy(object, {
      get(target, key) {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function') {
          const isFactory = target === skia && member instanceof Object;
          return isFactory ? wrapObject(member) : member;
        }
        return (...args: unknown[]) => {
          if (key === 'dispose') {
            typeNamesByObject.delete(target);
          }
          const result = member.apply(target, args);
          // A canvas belongs to its surface or recorder.
          if (!result?.__typename__ || result.__typename__ === 'Canvas') {
            return result;
          }
          typeNamesByObject.set(result, result.__typename__);
          return wrapObject(result);
        };
      },
    });
  }

  return { skia: wrapObject(skia), listUndisposedTypes: () => [...typeNamesByObject.values()] };
}
