import { CodedError, getErrorCode } from '@/lib/errors';
import type { Language } from '@/lib/language';
import type { Clock } from '@/lib/services/clock';
import type { SqlDatabase } from '@/lib/services/database';
import type { Network } from '@/lib/services/network';
import { PACK_FAILURE_REASONS, type InstalledPack, type PackState } from '@/lib/services/translator';

import type { PackRelease } from '../manifest';
import type { TranslationEngine } from '../types';
import { hasSpaceFor, installPack } from './install-pack';
import {
  CORRUPT_RECORD,
  deletePackRecord,
  deleteUnusedFiles,
  EMPTY_RECORD,
  getDatabaseName,
  readPackRecord,
  writePackRecord,
  type PackRecord,
} from './pack-record';
import type { PackStore } from './pack-store';
import type { ServerApi } from './server-api';

export interface PackDependencies {
  store: PackStore;
  server: ServerApi;
  network: Network;
  clock: Clock;
  openEngine(language: Language, pack: SqlDatabase): Promise<TranslationEngine>;
}

interface OpenPack {
  database: SqlDatabase;
  engine: TranslationEngine;
}

function convertToState({ installed, failureReason }: PackRecord): PackState {
  if (failureReason) return { status: 'failed', reason: failureReason, installed };
  return installed ? { status: 'ready', installed } : { status: 'none', installed };
}

/** Owns the files, the state and the engine of one language's pack. Changes to the files run one at a time. */
export class PackManager {
  state: PackState = { status: 'loading', installed: null };
  /** Resolves when the stored pack has been checked. */
  readonly loaded: Promise<void>;
  private lastOperation: Promise<void>;
  private download: { controller: AbortController; completion: Promise<void> } | null = null;
  private openPack: Promise<OpenPack> | null = null;

  constructor(
    private readonly language: Language,
    private readonly dependencies: PackDependencies,
    private readonly onStateChange: () => void,
  ) {
    this.loaded = this.loadRecord();
    this.lastOperation = this.loaded;
  }

  /** Joins the running download, if there is one. */
  downloadPack(): Promise<void> {
    if (!this.download) {
      const controller = new AbortController();
      this.download = {
        controller,
        completion: this.enqueueOperation(() => this.runDownload(controller.signal)),
      };
    }
    return this.download.completion;
  }

  cancelDownload(): void {
    this.download?.controller.abort();
  }

  deletePack(): Promise<void> {
    this.cancelDownload();
    return this.enqueueOperation(async () => {
      await deletePackRecord(this.dependencies.store, this.language);
      await this.applyRecord(EMPTY_RECORD);
    });
  }

  /** Opens the engine on first use, so that an installed pack adds nothing to the launch. */
  async getEngine(installed: InstalledPack): Promise<TranslationEngine> {
    this.openPack ??= this.openInstalledPack(installed).catch((error: unknown) => {
      this.openPack = null;
      throw error;
    });
    return (await this.openPack).engine;
  }

  private setState(state: PackState): void {
    this.state = state;
    this.onStateChange();
  }

  /** Publishes whole percentages only, which bounds the number of renders. */
  private setProgress(fraction: number): void {
    const progress = Math.floor(fraction * 100) / 100;
    if (this.state.status === 'downloading' && progress > this.state.progress) {
      this.setState({ ...this.state, progress });
    }
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation, operation);
    return this.lastOperation;
  }

  private async loadRecord(): Promise<void> {
    await readPackRecord(this.dependencies.store, this.language).then(
      (record) => this.applyRecord(record),
      // Nothing is deleted after a read error, so the next launch can still find the pack.
      () => this.setState(convertToState(CORRUPT_RECORD)),
    );
  }

  /** Makes `record` the current state, and deletes the files that it does not use. */
  private async applyRecord(record: PackRecord): Promise<void> {
    const { store } = this.dependencies;
    const obsoletePack = record.installed === this.state.installed ? null : this.openPack;
    if (obsoletePack) this.openPack = null;
    this.setState(convertToState(record));
    // The state is correct even if the cleanup fails, and the next launch repeats it.
    await Promise.allSettled([obsoletePack?.then(({ database }) => database.close())]);
    await Promise.allSettled([deleteUnusedFiles(store, this.language, record.installed)]);
  }

  private async openInstalledPack(installed: InstalledPack): Promise<OpenPack> {
    const database = await this.dependencies.store.openDatabase(getDatabaseName(installed));
    try {
      return { database, engine: await this.dependencies.openEngine(this.language, database) };
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  private async findRelease(signal: AbortSignal): Promise<PackRelease> {
    const { network, server } = this.dependencies;
    if ((await network.getConnectionType()) === 'offline') throw new CodedError('offline', 'No connection');
    const releases = await server.listPackReleases(signal).catch((cause: unknown) => {
      throw new CodedError('unreachable', 'The manifest request failed', { cause });
    });
    const release = releases.find(({ lang }) => lang === this.language);
    if (!release) throw new CodedError('unreachable', `The manifest has no "${this.language}" pack`);
    return release;
  }

  private async installRelease(release: PackRelease, signal: AbortSignal): Promise<InstalledPack> {
    const { store, server, clock } = this.dependencies;
    const { installed } = this.state;
    if (installed?.version === release.version) return installed;
    try {
      // Stored first, so that the next launch reports an app that was killed midway.
      await writePackRecord(store, this.language, { installed, failureReason: 'interrupted' });
      const url = server.getDownloadUrl(release);
      await installPack({
        store,
        release,
        url,
        signal,
        onProgress: (fraction) => this.setProgress(fraction),
      });
      return { ...release, installedAt: clock.getNow().toISOString() };
    } catch (cause) {
      await deleteUnusedFiles(store, this.language, installed);
      // The platforms report a full disk with different messages, so measure it instead.
      if (cause instanceof CodedError || (await hasSpaceFor(store, release))) throw cause;
      throw new CodedError('no_space', 'The disk filled up during the installation', { cause });
    }
  }

  private async runDownload(signal: AbortSignal): Promise<void> {
    const { store } = this.dependencies;
    this.setState({ status: 'downloading', progress: 0, installed: this.state.installed });
    let record: PackRecord;
    try {
      const installed = await this.installRelease(await this.findRelease(signal), signal);
      record = { installed, failureReason: null };
      await writePackRecord(store, this.language, record);
    } catch (error) {
      const failureReason = signal.aborted
        ? 'cancelled'
        : getErrorCode(error, PACK_FAILURE_REASONS, 'interrupted');
      record = { installed: this.state.installed, failureReason };
      // On a full disk this write fails too, and the previous record stays.
      await Promise.allSettled([writePackRecord(store, this.language, record)]);
    }
    this.download = null;
    await this.applyRecord(record);
  }
}
