export const reveal = (frame: HTMLElement | null): void => frame?.scrollIntoView({ block: 'nearest' });
