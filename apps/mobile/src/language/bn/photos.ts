import type { photos as english } from '../en/photos';

export const photos: typeof english = {};
