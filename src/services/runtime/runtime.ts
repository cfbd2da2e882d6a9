import type { z } from 'zod';

import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/ports';
import { timeMatters, type Checkpoint } from '@/services/records/checkpoint';
import { parseRecord } from '@/services/records/parseRecords';

import { createDocuments, type Documents } from './data/documents';
import { createLibrary, type Library } from './data/library';
import { createLock, type Lock } from './data/lockStore';
import { createSettings, type SettingsStore } from './data/settings';
import { defaultCareAreaOf, followCareAreas } from './live/careAreaFollower';
import { createLiveSession, type LiveSession } from './live/liveSession';
import { createPumpDrugs, type PumpDrugs } from './live/pumpDrugs';
import { createRecorder, type Recorder } from './live/recorder';
import { createPracticeView, type PracticeView } from './practiceView';
import { scrubDeletedHistory } from './saving/scrubbing';
import { startUp, type Loaded } from './saving/startUp';
import { createStorage, type Storage } from './saving/storage';

/** Everything that lives as long as the app. Its parts and their functions keep their identity. */
export interface Runtime {
  services: Services;
  storage: Storage;
  settings: SettingsStore;
  lock: StoreApi<Lock>;
  documents: Documents;
  library: Library;
  recorder: Recorder;
  session: LiveSession;
  pumpDrugs: PumpDrugs;
  practiceView: StoreApi<PracticeView>;
  /** Resolves once the settings are known and any resume offer is made. */
  loaded: Promise<void>;
  stop(): void;
}

/**
 * The pump works at once. What is stored joins it when the database has opened. The checkpoint's
 * schema holds the scenario's, so it is loaded only when there is something to resume.
 */
export function createRuntime(
  services: Services,
  loadCheckpointSchema: () => Promise<z.ZodType<Checkpoint>>,
): Runtime {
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

  async function takeLoaded({
    problem,
    careAreas,
    checkpoint,
    settings: stored,
  }: Loaded): Promise<void> {
    library.careAreas.setState(careAreas);
    settings.store.setState(stored);
    if (problem) storage.writer.stop();
    storage.status.setState({ loaded: true, problem });
    void storageConditions
      .requestPersistence()
      .then((persistence) => storage.status.setState({ persistence }));
    // Code that fails to load must not hold up the lock, which waits for this.
    const schema = checkpoint && (await loadCheckpointSchema().catch(() => null));
    const resumable = schema && parseRecord(checkpoint, schema).value;
    if (resumable) recorder.makeOffer(resumable);
    else if (checkpoint) storage.status.setState({ resumeFailed: true });
  }

  const pumpDrugs = createPumpDrugs(session.store, library, settings.store, storage);
  followCareAreas(session, library, settings.store);
  audio.setVolume(settings.store.getState().volume);
  settings.store.subscribe(({ volume }) => audio.setVolume(volume));
  const stopScrubbing = scrubDeletedHistory(storage, clock, () =>
    timeMatters(session.store.getState().state),
  );
  screen.allowRotation();
  const letScreenSleep = screen.keepAwake();

  return {
    services,
    storage,
    settings,
    lock: createLock(services, settings, loaded),
    documents: createDocuments(storage),
    library,
    recorder,
    session,
    pumpDrugs,
    practiceView: createPracticeView(),
    loaded,
    stop() {
      session.stop();
      storage.writer.stop();
      stopScrubbing();
      letScreenSleep();
    },
  };
}
