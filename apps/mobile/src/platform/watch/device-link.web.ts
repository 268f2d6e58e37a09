import { storageLink } from './storage-link';

export const watchLink = storageLink('phone');
