export const files = {
  addPhoto: 'Add photo',
  takePhoto: 'Take a photo',
  choosePhoto: 'Choose from library',
  photo: 'Photo',
  photoAttached: 'Photo attached',
  openPhoto: 'Open photo',
  removePhoto: 'Remove photo',
  photoFailed: "The photo didn't load.",
  cameraDenied: 'Allow camera access in Settings to take a photo.',
};

export const fileErrors = {
  damaged_pdf: "This PDF is damaged and can't be opened. Export it again.",
  file_already_attached: 'This file belongs to another record. Attach it again.',
  not_a_pdf: "This file isn't a PDF.",
  not_a_photo: "This file isn't a photo that Shiftmark can read.",
  pdf_password: 'This PDF needs a password. Save a copy without one.',
  photo_resolution: 'This photo is larger than %{limitMegapixels} megapixels.',
};
