import { type ComponentType, createElement, type ReactNode } from 'react';

import { lateChunk } from './lateChunk';

type DeferredScreens = typeof import('./deferredScreens');
type ScreenName = Extract<keyof DeferredScreens, Capitalize<string>>;

const screensChunk = lateChunk(() => import('./deferredScreens'));
export const loadDeferredScreens = screensChunk.load;

export const { load: loadMotionLibraries, useLoaded: useMotionLibraries } = lateChunk(
  () => import('./motionLibraries'),
);

/** Stands for a screen of deferredScreens.ts, with its props, and loads it when first shown. */
export function deferred<Name extends ScreenName>(name: Name): DeferredScreens[Name] {
  function Deferred(props: object): ReactNode {
    const screens = screensChunk.useLoaded();
    return screens ? createElement(screens[name] as ComponentType, props) : null;
  }
  return Deferred as DeferredScreens[Name];
}
