export const photos = {
  title: 'Photo',
  label: 'Photo (optional)',
  take: 'Camera',
  choose: 'Gallery',
  view: 'View photo',
  remove: 'Remove photo',
  denied:
    'The camera is not allowed. Allow it in the phone’s settings, or choose from the gallery.',
  notHere: 'This photo has not reached this phone yet.',
};
