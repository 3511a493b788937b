// People, their sessions, and the keys of machines.
export { startIdentity, type Identity } from './application/identity';
export { createTenant, resetAccount, type NewTenant } from './application/onboarding';
export { identityRoutes } from './presentation/routes';
