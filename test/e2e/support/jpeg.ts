import piexif from 'piexifjs';

/** A JPEG of one grey pixel, without metadata. */
const BLANK_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

function createGpsTags({ lat, lon }) {
  return {
    [piexif.GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [piexif.GPSIFD.GPSLatitude]: piexif.GPSHelper.degToDmsRational(Math.abs(lat)),
    [piexif.GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
    [piexif.GPSIFD.GPSLongitude]: piexif.GPSHelper.degToDmsRational(Math.abs(lon)),
  };
}

/** Creates a JPEG for a file chooser. `localTime` is `YYYY:MM:DD hh:mm:ss`, and `position` is optional. */
export function createJpeg(localTime, position) {
  const exif = piexif.dump({
    Exif: { [piexif.ExifIFD.DateTimeOriginal]: localTime },
    GPS: position ? createGpsTags(position) : {},
  });
  return {
    name: `IMG_${localTime.replace(/\D/g, '')}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(piexif.insert(exif, BLANK_JPEG.toString('binary')), 'binary'),
  };
}
