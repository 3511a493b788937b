export * from './junction-claims';
export * from './sign-claims';
