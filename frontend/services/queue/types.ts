export interface JobRejection {
  /** The API error code, which the screens translate. */
  code: string;
  fields?: Record<string, string>;
}

export interface JobInput<Payload> {
  /** Identifies the job within its kind and account. Enqueuing the same key again replaces the payload. */
  key: string;
  /** Jobs that share an orderingKey run in the order in which they were enqueued, across kinds. */
  orderingKey: string;
  /** Must survive JSON serialization. */
  payload: Payload;
}

export interface QueuedJob<Payload = unknown> extends JobInput<Payload> {
  id: string;
  kind: string;
  accountId: string;
  sequence: number;
  /** Unique to each enqueue call, so that a run of the old payload does not settle the new one. */
  revision: number;
  enqueuedAt: string;
  /** Stored before the first run: from then on the server may hold the job's effect. */
  wasAttempted: boolean;
  /** Set when the server refused the job permanently. The job stays, without running, until it is removed. */
  rejection: JobRejection | null;
}

export interface QueueSession {
  accountId: string;
  token: string;
}

export interface JobContext {
  accountId: string;
  /** Spread into every API call of the job. It pins the call to the session of the job's account. */
  requestOptions: { token: string; signal: AbortSignal };
}

/** A handler runs at least once, so it must be idempotent. */
export type JobHandler<Payload> = (payload: Payload, context: JobContext) => Promise<void>;

export type AttemptResult =
  { status: 'delivered' } | { status: 'waiting' } | { status: 'rejected'; rejection: JobRejection };

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
