import { drawSpecimenId, drawSpecimenSelfie } from '../../dev/fixtures/specimenImages.js';

// Runs in the browser. Chromium's fake device shows only a test pattern.
function replaceCamera({ idImageUrl, selfieUrl }) {
  navigator.mediaDevices.getUserMedia = async ({ video }) => {
    const image = new Image();
    const facingMode = JSON.stringify(video).includes('user') ? 'user' : 'environment';
    image.src = facingMode === 'user' ? selfieUrl : idImageUrl;
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width,
      height: image.height,
    });
    setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 200);
    const stream = canvas.captureStream();
    // expo-camera reads the picture size, and whether to mirror the preview, from the settings.
    const { width, height } = image;
    stream.getVideoTracks()[0].getSettings = () => ({ facingMode, width, height });
    return stream;
  };
}

function createDataUrl(jpeg) {
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Makes the back camera of `page` show a specimen ID, and the front camera a selfie. */
export async function installSpecimenCamera(page, { firstName, birthDate, portraitName }) {
  await page.addInitScript(replaceCamera, {
    idImageUrl: createDataUrl(await drawSpecimenId({ firstName, birthDate, portraitName })),
    selfieUrl: createDataUrl(await drawSpecimenSelfie({ portraitName })),
  });
}

/** Makes `page` refuse the camera, which Chromium's fake permission prompt always grants. */
export function denyCamera(page) {
  return page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

/** Makes `page` grant the camera permission but fail to start the camera. */
export function failCameraMount(page) {
  return page.evaluate(() => {
    const { getUserMedia } = navigator.mediaDevices;
    navigator.mediaDevices.getUserMedia = constraints =>
      constraints.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('Could not start video source', 'NotReadableError'));
  });
}

/** Makes the photo picker of `page` fail as it does on a phone that denies library access. */
export function denyPhotoLibrary(page) {
  // A browser has no such permission. The picker opens by dispatching a click on a file input.
  return page.evaluate(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw Object.assign(new Error('photo library access denied'), {
        code: 'PHOTO_LIBRARY_DENIED',
      });
    };
  });
}
