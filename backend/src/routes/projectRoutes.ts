import { deleteMedia, downloadMedia, uploadMedia } from '../controllers/mediaController.ts';
import { deleteProject, getProject, listProjects, saveProject } from '../controllers/projectController.ts';
import { defineRoute } from '../http/defineRoute.ts';
import { signedIn } from '../middleware/permissions.ts';
import { idParamsSchema, pageQuerySchema } from '../schemas/commonSchemas.ts';
import {
  mediaInputSchema,
  mediaSchema,
  projectInputSchema,
  projectPageSchema,
  projectSchema,
} from '../schemas/projectSchemas.ts';
import { MAX_VIDEO_SIZE_BYTES } from '../services/prepareMediaFile.ts';

export const projectRoutes = [
  defineRoute({
    operationId: 'listProjects',
    summary: "List the revision and media ids of each of the user's projects",
    method: 'get',
    path: '/projects',
    permission: signedIn,
    query: pageQuerySchema,
    response: projectPageSchema,
    handle: listProjects,
  }),
  defineRoute({
    operationId: 'getProject',
    summary: 'Get a project; 410 when it was deleted',
    method: 'get',
    path: '/projects/:id',
    permission: signedIn,
    params: idParamsSchema,
    response: projectSchema,
    handle: getProject,
  }),
  defineRoute({
    operationId: 'saveProject',
    summary: 'Create or replace a project; 409 after an edit by another writer, 410 when it was deleted',
    method: 'put',
    path: '/projects/:id',
    permission: signedIn,
    params: idParamsSchema,
    body: projectInputSchema,
    response: projectSchema,
    handle: saveProject,
  }),
  defineRoute({
    operationId: 'deleteProject',
    summary: 'Delete a project with its media and files',
    method: 'delete',
    path: '/projects/:id',
    permission: signedIn,
    params: idParamsSchema,
    handle: deleteProject,
  }),
  defineRoute({
    operationId: 'uploadMedia',
    summary: 'Add a photo, video, thumbnail or reference photo to a project; a repeat changes nothing',
    method: 'post',
    path: '/media',
    permission: signedIn,
    upload: { maxSizeBytes: MAX_VIDEO_SIZE_BYTES },
    body: mediaInputSchema,
    status: 201,
    response: mediaSchema,
    handle: uploadMedia,
  }),
  defineRoute({
    operationId: 'downloadMedia',
    summary: 'Download a media file, or a range of it',
    method: 'get',
    path: '/media/:id/file',
    permission: signedIn,
    params: idParamsSchema,
    download: '*/*',
    handle: downloadMedia,
  }),
  defineRoute({
    operationId: 'deleteMedia',
    summary: 'Delete a photo or video with its file',
    method: 'delete',
    path: '/media/:id',
    permission: signedIn,
    params: idParamsSchema,
    handle: deleteMedia,
  }),
];
