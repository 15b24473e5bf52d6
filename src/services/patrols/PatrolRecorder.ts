import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { LocationFix } from '@/device';
import { t } from '@/i18n';
import { formatAbsoluteDateTime, getNow, toCompanyInstant } from '@/utils/dates';
import { computeDigest } from '@/utils/digest';
import { createTaskQueue } from '@/utils/taskQueue';

import type { PatrolRouteCheck, PatrolTrackPoint } from '../generated/api';
import { writeJson } from '../jsonStorage';
import { syncPatrol } from '../operations/patrols';
import type { Outbox } from '../outbox/Outbox';
import type { EntryLabel } from '../outbox/types';
import { appendTrackPoint, buildSyncBody, type FinishedRun, type LocalRun } from './localRun';

/** Part of the storage key. A change to `StoredRun` needs a new version and a migration. */
const FORMAT_VERSION = 1;
const REPEATED_READ_MS = 5000;
const TRACK_SAVE_INTERVAL_MS = 30_000;
/** Stops recording the guard's position in a run that was never finished. */
const MAX_TRACK_DURATION_MS = 12 * 60 * 60_000;
const MAX_FIX_AGE_MS = 60_000;
const MAX_FIX_ACCURACY_M = 50;

interface StoredRun {
  run: LocalRun;
  track: PatrolTrackPoint[];
}

interface RecorderState {
  run: LocalRun | null;
  /** The last run that ended since the app started, for its summary. */
  finishedRun: FinishedRun | null;
}

export type ScanOutcome =
  { kind: 'scanned' | 'alreadyScanned'; name: string } | { kind: 'unknown' } | { kind: 'ignored' };

function buildLabel({ route, startedAt, scans }: LocalRun): EntryLabel {
  return {
    title: route.name,
    detail: t('patrols.entryDetail', {
      start: formatAbsoluteDateTime(startedAt),
      scanned: scans.length,
      total: route.checkpoints.length,
    }),
  };
}

/**
 * One account's run in progress. Each change is written here first and to the outbox second, and
 * restoring repeats the second write, so a crash between the two loses nothing.
 */
export class PatrolRecorder {
  readonly store = createStore<RecorderState>(() => ({ run: null, finishedRun: null }));
  private readonly storageKey: string;
  private readonly runExclusively = createTaskQueue();
  private readonly lastReadMsByTagId = new Map<string, number>();
  private track: PatrolTrackPoint[] = [];
  private lastSavedMs = 0;
  private isRestored = false;

  constructor(
    accountId: string,
    private readonly outbox: Outbox,
  ) {
    this.storageKey = `patrolRun:${FORMAT_VERSION}:${accountId}`;
  }

  /** Every other method restores first too. */
  restoreRun(): Promise<void> {
    return this.accessRun(async () => undefined);
  }

  /** Does nothing while another run is in progress. */
  startRun(route: PatrolRouteCheck): Promise<void> {
    const startedAt = getNow();
    return this.accessRun(async (run) => {
      if (run) return;
      this.track = [];
      this.lastReadMsByTagId.clear();
      await this.saveRun({
        id: randomUUID(),
        route,
        startedAt,
        endedAt: null,
        scans: [],
        skips: [],
      });
    });
  }

  recordScan(tagId: string): Promise<ScanOutcome> {
    const readMs = Date.now();
    return this.accessRun(async (run) => {
      const lastReadMs = this.lastReadMsByTagId.get(tagId) ?? -Infinity;
      if (!run || Math.abs(readMs - lastReadMs) < REPEATED_READ_MS) return { kind: 'ignored' };
      const outcome = await this.applyScan(run, tagId, readMs);
      // Set last, so that a read whose write failed can be repeated at once.
      this.lastReadMsByTagId.set(tagId, readMs);
      return outcome;
    });
  }

  skipCheckpoint(checkpointIndex: number, reason: string): Promise<void> {
    const skip = { checkpointIndex, reason, at: getNow() };
    return this.accessRun(async (run) => {
      if (!run || run.skips.some((other) => other.checkpointIndex === checkpointIndex)) return;
      await this.saveRun({ ...run, skips: [...run.skips, skip] });
    });
  }

  /** The track is saved with the next scan, or with the first fix after the save interval. */
  recordFix({ lat, lng, accuracyM, isMocked, timestampMs }: LocationFix): Promise<void> {
    return this.accessRun(async (run) => {
      if (!run || isMocked || (accuracyM ?? 0) > MAX_FIX_ACCURACY_M) return;
      if (timestampMs - Date.parse(run.startedAt) > MAX_TRACK_DURATION_MS) return;
      this.track = appendTrackPoint(this.track, { lat, lng, at: toCompanyInstant(timestampMs) });
      if (Date.now() - this.lastSavedMs >= TRACK_SAVE_INTERVAL_MS) await this.saveRun(run);
    });
  }

  finishRun(): Promise<void> {
    const endedAt = getNow();
    return this.accessRun(async (run) => {
      if (run) await this.saveRun({ ...run, endedAt });
    });
  }

  private accessRun<Result>(task: (run: LocalRun | null) => Promise<Result>): Promise<Result> {
    return this.runExclusively(async () => {
      if (!this.isRestored) await this.loadRun();
      return task(this.store.getState().run);
    });
  }

  private async loadRun(): Promise<void> {
    const json = await AsyncStorage.getItem(this.storageKey);
    this.isRestored = true;
    if (!json) return;
    const { run, track } = JSON.parse(json) as StoredRun;
    this.track = track;
    await this.publishRun(run);
  }

  private async applyScan(run: LocalRun, tagId: string, readMs: number): Promise<ScanOutcome> {
    const digest = await computeDigest(tagId);
    const { checkpoints } = run.route;
    const checkpointIndex = checkpoints.findIndex(({ nfcTagDigest }) => nfcTagDigest === digest);
    const name = checkpoints[checkpointIndex]?.name;
    if (name === undefined) return { kind: 'unknown' };
    if (run.scans.some((scan) => scan.tagId === tagId)) return { kind: 'alreadyScanned', name };

    const lastPoint = this.track.at(-1);
    const isRecent = lastPoint && readMs - Date.parse(lastPoint.at) <= MAX_FIX_AGE_MS;
    const position = isRecent ? { lat: lastPoint.lat, lng: lastPoint.lng } : {};
    const scan = { checkpointIndex, tagId, at: toCompanyInstant(readMs), ...position };
    await this.saveRun({ ...run, scans: [...run.scans, scan] });
    return { kind: 'scanned', name };
  }

  private async saveRun(run: LocalRun): Promise<void> {
    await writeJson(this.storageKey, { run, track: this.track } satisfies StoredRun);
    this.lastSavedMs = Date.now();
    await this.publishRun(run);
  }

  /** Shows a stored run and queues it. A finished run is forgotten only once it is queued. */
  private async publishRun(run: LocalRun): Promise<void> {
    this.store.setState({ run });
    const body = buildSyncBody(run, this.track);
    await this.outbox.enqueueEntry(run.id, syncPatrol, body, buildLabel(run));
    if (run.endedAt === null) return;
    await writeJson(this.storageKey, null);
    this.store.setState({ run: null, finishedRun: { ...run, endedAt: run.endedAt } });
  }
}
