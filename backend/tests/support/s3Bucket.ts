import { randomUUID } from 'node:crypto';
import {
  CreateBucketCommand,
  DeleteBucketCommand,
  DeleteObjectCommand,
  paginateListObjectsV2,
} from '@aws-sdk/client-s3';
import type { S3Config } from '../../src/config.ts';
import { createS3Client } from '../../src/storage/s3Store.ts';

export const hasS3Server = process.env.TEST_S3_ENDPOINT !== undefined;

function getVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} must be set for tests against an S3 server`);
  return value;
}

/** Creates an empty bucket on the server that the TEST_S3_* variables name. */
export async function createTemporaryBucket() {
  const config: S3Config = {
    STORAGE_DRIVER: 's3',
    S3_ENDPOINT: getVariable('TEST_S3_ENDPOINT'),
    S3_REGION: 'us-east-1',
    S3_BUCKET: `sunplot-test-${randomUUID()}`,
    S3_ACCESS_KEY_ID: getVariable('TEST_S3_ACCESS_KEY_ID'),
    S3_SECRET_ACCESS_KEY: getVariable('TEST_S3_SECRET_ACCESS_KEY'),
  };
  const client = createS3Client(config);
  const Bucket = config.S3_BUCKET;
  await client.send(new CreateBucketCommand({ Bucket }));

  async function deleteBucket() {
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
      for (const { Key } of Contents) await client.send(new DeleteObjectCommand({ Bucket, Key }));
    }
    await client.send(new DeleteBucketCommand({ Bucket }));
  }
  return { config, deleteBucket };
}
