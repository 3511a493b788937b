// Traffic estimates for the media.
export { startPublication } from './application/publication';
export { publicationRoutes } from './presentation/routes';
