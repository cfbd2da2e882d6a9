import { type ComponentType, createElement, type ReactNode, useEffect, useState } from 'react';

type DeferredScreens = typeof import('./deferredScreens');
type ScreenName = Extract<keyof DeferredScreens, Capitalize<string>>;

let loadedScreens: DeferredScreens | undefined;

/** Call it ahead of time, as when a long press begins, and the screen then opens at once. */
export async function loadDeferredScreens(): Promise<DeferredScreens> {
  loadedScreens ??= await import('./deferredScreens');
  return loadedScreens;
}

// Not `React.lazy`, which holds its fallback for 300 ms and never tries a failed load again.
function useDeferredScreens(): DeferredScreens | undefined {
  const [screens, setScreens] = useState(loadedScreens);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    loadDeferredScreens().then(setScreens, setFailure);
  }, []);
  if (failure) throw failure;
  return screens;
}

/** Stands for a screen of deferredScreens.ts, with its props, and loads it when first shown. */
export function deferred<Name extends ScreenName>(name: Name): DeferredScreens[Name] {
  function Deferred(props: object): ReactNode {
    const screens = useDeferredScreens();
    return screens ? createElement(screens[name] as ComponentType, props) : null;
  }
  return Deferred as DeferredScreens[Name];
}
