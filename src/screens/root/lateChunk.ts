import { useEffect, useState } from 'react';

interface LateChunk<Chunk> {
  /** Call it ahead of time, as when a long press begins, and what needs the chunk opens at once. */
  load: () => Promise<Chunk>;
  /** Undefined until it has loaded. A failed load is thrown, and the next mount tries again. */
  useLoaded: () => Chunk | undefined;
}

// Not `React.lazy`, which holds its fallback for 300 ms and never tries a failed load again.
export function lateChunk<Chunk>(importChunk: () => Promise<Chunk>): LateChunk<Chunk> {
  let loaded: Chunk | undefined;

  async function load(): Promise<Chunk> {
    loaded ??= await importChunk();
    return loaded;
  }

  function useLoaded(): Chunk | undefined {
    const [chunk, setChunk] = useState(loaded);
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (!chunk) load().then(setChunk, setFailure);
    }, [chunk]);
    if (failure) throw failure;
    return chunk;
  }

  return { load, useLoaded };
}
