export const photos = {
  title: 'Photo',
  label: 'Photo (optional)',
  take: 'Camera',
  choose: 'Gallery',
  view: 'View photo',
  remove: 'Remove photo',
  shoot: 'Take the photo',
  refused: 'The camera is not allowed. You can still choose from the gallery.',
  failed: 'The camera did not start. You can still choose from the gallery.',
  unreadable: 'This phone cannot open that picture. Choose another, or use the camera.',
  notHere: 'This photo has not reached this phone yet.',
};
