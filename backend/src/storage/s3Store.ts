import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NotFound,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { S3Config } from '../config.ts';
import { checkKey, type ListedObject, type ObjectStore } from './objectStore.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
const IDLE_SOCKET_TIMEOUT_MS = 60_000;

export function createS3Client(config: S3Config): S3Client {
  return new S3Client({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    // With explicit credentials and defaults mode, the SDK never asks an instance metadata service.
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    defaultsMode: 'standard',
    // Many S3-compatible servers support neither bucket subdomains nor the SDK's default checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_SOCKET_TIMEOUT_MS,
      // A download holds a socket for as long as the phone takes; the default of 50 would queue the rest.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

export function createS3Store(config: S3Config): ObjectStore {
  const client = createS3Client(config);
  const locateKey = (key: string): { Bucket: string; Key: string } => ({
    Bucket: config.S3_BUCKET,
    Key: checkKey(key),
  });

  async function* listObjects(directoryKey: string): AsyncIterable<ListedObject> {
    const query = { Bucket: config.S3_BUCKET, Prefix: `${checkKey(directoryKey)}/` };
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, query)) {
      for (const { Key, LastModified } of Contents) {
        if (Key && LastModified) yield { key: Key, modifiedAt: LastModified };
      }
    }
  }

  return {
    async put(key, content) {
      await new Upload({ client, params: { ...locateKey(key), Body: content } }).done();
    },

    async get(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.send(new GetObjectCommand({ ...locateKey(key), Range }));
      return Body as Readable;
    },

    async getSizeBytes(key) {
      try {
        return (await client.send(new HeadObjectCommand(locateKey(key)))).ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },

    listObjects,

    async deleteDirectory(directoryKey) {
      for await (const { key } of listObjects(directoryKey)) {
        await client.send(new DeleteObjectCommand(locateKey(key)));
      }
    },
  };
}
