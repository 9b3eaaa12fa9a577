import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Runtime } from '@/hooks/useRuntime';
import { runBackgroundSync } from '@/services/backgroundSync';
import { cacheMustReadThumbnails } from '@/services/thumbnails/mustReadThumbnails';
import { widgetHost } from '@/services/widget/widgetHost';
import { createWidgetUpdater } from '@/services/widget/widgetSnapshot';
import { loadWidgetThumbnail } from '@/services/widget/widgetThumbnail';
import { refreshNetworkState } from '@/stores/networkStore';
import { addLibraryUpdateListener } from './libraryUpdates';
import { getRuntime } from './runtime';

const SYNC_TASK_NAME = 'sync';
const SYNC_INTERVAL_MINUTES = 30;
/** Leaves the database to the first screen's queries. */
const LAUNCH_UPDATE_DELAY_MS = 1000;

let widgetUpdater: (() => Promise<void>) | undefined;

function updateWidget({ db, api }: Runtime): Promise<void> {
  widgetUpdater ??= createWidgetUpdater({
    db,
    host: widgetHost,
    loadThumbnail: (imageUrl) => loadWidgetThumbnail(api, imageUrl),
  });
  return widgetUpdater();
}

async function runSyncTask(): Promise<BackgroundTaskResult> {
  try {
    const runtime = await getRuntime();
    await runBackgroundSync({
      engine: runtime.engine,
      refreshNetworkState,
      updateWidget: () => updateWidget(runtime),
      cacheThumbnails: () => cacheMustReadThumbnails(runtime),
    });
    return BackgroundTaskResult.Success;
  } catch (error) {
    console.error('Background sync failed.', error);
    return BackgroundTaskResult.Failed;
  }
}

/** Must be called while the entry module is evaluated, since a headless launch renders nothing. */
export function defineHeadlessTasks(): void {
  defineTask(SYNC_TASK_NAME, runSyncTask);
  widgetHost.registerRedrawTask?.();
}

/** Schedules background sync, and updates the widget at launch, after each pull, and when accounts or feeds change. */
export function startSystemIntegration(runtime: Runtime): void {
  const { engine, reportError } = runtime;
  registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES }).catch(reportError);

  const requestWidgetUpdate = (): void => void updateWidget(runtime).catch(reportError);
  addLibraryUpdateListener(engine, requestWidgetUpdate);
  setTimeout(requestWidgetUpdate, LAUNCH_UPDATE_DELAY_MS);
}
