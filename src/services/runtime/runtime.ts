import type { Services } from '@/services/ports';

import { defaultCareAreaOf, followCareAreas } from './careAreaFollower';
import { createDocuments, type Documents } from './documents';
import { createLibrary, type Library } from './library';
import { createLiveSession, type LiveSession } from './liveSession';
import { createPumpDrugs, type PumpDrugs } from './pumpDrugs';
import { createRecorder, type Recorder } from './recorder';
import { createSettings, type SettingsStore } from './settings';
import { startUp, type Loaded } from './startUp';
import { createStorage, type Storage } from './storage';

/** Everything that lives as long as the app. Its parts and their functions keep their identity. */
export interface Runtime {
  services: Services;
  storage: Storage;
  settings: SettingsStore;
  documents: Documents;
  library: Library;
  recorder: Recorder;
  session: LiveSession;
  pumpDrugs: PumpDrugs;
  /** Resolves when `storage.status` says `loaded`. */
  loaded: Promise<void>;
  stop(): void;
}

/** The pump works at once. What is stored joins it when the database has opened. */
export function createRuntime(services: Services): Runtime {
  const { audio, clock, screen, storageConditions } = services;
  const started = startUp(services, () => storage.status.setState({ problem: 'openElsewhere' }));
  const loaded = started.then(takeLoaded);
  const storage: Storage = createStorage(
    started.then(({ repository }) => repository),
    clock,
  );
  const settings = createSettings(storage, services.locale);
  const library = createLibrary(storage);
  const recorder = createRecorder(storage, clock);
  const session = createLiveSession(services, storage, recorder, () =>
    defaultCareAreaOf(library, settings.store),
  );

  function takeLoaded({ problem, careAreas, checkpoint, settings: stored }: Loaded): void {
    library.careAreas.setState(careAreas);
    settings.store.setState(stored);
    if (checkpoint) recorder.makeOffer(checkpoint);
    storage.status.setState({ loaded: true, problem });
    void storageConditions
      .requestPersistence()
      .then((persistence) => storage.status.setState({ persistence }));
  }

  const pumpDrugs = createPumpDrugs(session.store, library, settings.store, storage);
  followCareAreas(session, library, settings.store);
  audio.setVolume(settings.store.getState().volume);
  settings.store.subscribe(({ volume }) => audio.setVolume(volume));
  screen.allowRotation();
  const letScreenSleep = screen.keepAwake();

  return {
    services,
    storage,
    settings,
    documents: createDocuments(storage),
    library,
    recorder,
    session,
    pumpDrugs,
    loaded,
    stop() {
      session.stop();
      storage.writer.stop();
      letScreenSleep();
    },
  };
}
