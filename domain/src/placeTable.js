// Metro compiles a required JSON file into the bundle, so the app's copy of data/places.json is a
// TSV asset. The importer removes tabs and line breaks from all values.

export function formatPlaceTable(places) {
  return places
    .map(({ id, name, category, lat, lng, address }) => [id, name, category, address, lat, lng])
    .map(columns => `${columns.join('\t')}\n`)
    .join('');
}

export function parsePlaceTable(tsvText) {
  return tsvText
    .split(/\r?\n/)
    .filter(row => row !== '')
    .map(row => {
      const [id, name, category, address, lat, lng] = row.split('\t');
      return { id, name, category, lat: Number(lat), lng: Number(lng), address };
    });
}
