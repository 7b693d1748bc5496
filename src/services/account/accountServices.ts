import { createAutoUploadService, type AutoUploadService } from '@/services/autoUpload/autoUploadService';
import { createFaceIndexer, type FaceIndexer } from '@/services/faces/faceIndexer';
import { createFaceSync, type FaceSync } from '@/services/faces/faceSync';
import { createFeedReader, type FeedReader } from '@/services/feed/feedReader';
import { createJobRunner, type JobRunner } from '@/services/jobs/jobRunner';
import { followFeed } from '@/services/push/followFeed';
import { createLongPollPushService } from '@/services/push/pushService';
import { createRecordIndexer, type RecordIndexer } from '@/services/records/recordIndexer';
import { createRenditionLoader, type RenditionLoader } from '@/services/renditions/renditionLoader';
import { createFileSync, type FileSync } from '@/services/sync/fileSync';

import type { AccountContext } from './accountContext';

/** The long-lived services of the linked account. */
export interface AccountServices {
  context: AccountContext;
  autoUpload: AutoUploadService;
  faceIndexer: FaceIndexer;
  faceSync: FaceSync;
  feed: FeedReader;
  fileSync: FileSync;
  jobs: JobRunner;
  records: RecordIndexer;
  renditions: RenditionLoader;
  /** Begins the listeners and the work that needs no user action. */
  start(): void;
  /** Waits until no service uses the index. `context.signal` must have aborted. */
  stop(): Promise<void>;
}

export function createAccountServices(context: AccountContext): AccountServices {
  const feed = createFeedReader(context);
  const renditions = createRenditionLoader(context);
  const jobs = createJobRunner(context, { feed });
  const automaticServices = {
    jobs,
    autoUpload: createAutoUploadService(context, { jobs }),
    faceIndexer: createFaceIndexer(context, { feed, jobs }),
    faceSync: createFaceSync(context, { feed }),
    fileSync: createFileSync(context, { feed }),
    records: createRecordIndexer(context),
  };
  return {
    context,
    feed,
    renditions,
    ...automaticServices,
    start() {
      for (const service of Object.values(automaticServices)) service.start();
      followFeed(context, { feed, push: createLongPollPushService(context) });
    },
    async stop() {
      await Promise.all(
        [...Object.values(automaticServices), feed, renditions].map((service) => service.stop()),
      );
    },
  };
}
