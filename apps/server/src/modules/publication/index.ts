// Traffic estimates for the media.
export { startPublication, type Publication } from './application/publication';
export { publicationRoutes } from './presentation/routes';
