export interface Position {
  lat: number;
  lon: number;
}

export interface City extends Position {
  country: string;
  airport: Position;
}

function city(country: string, lat: number, lon: number, airportLat: number, airportLon: number): City {
  return { country, lat, lon, airport: { lat: airportLat, lon: airportLon } };
}

export const CITIES = {
  'New York': city('US', 40.7128, -74.006, 40.6413, -73.7781),
  'San Francisco': city('US', 37.7749, -122.4194, 37.6213, -122.379),
  'Mexico City': city('MX', 19.42, -99.19, 19.4361, -99.0719),
  'Buenos Aires': city('AR', -34.6137, -58.3816, -34.8222, -58.5358),
  Lisbon: city('PT', 38.7077, -9.1466, 38.7742, -9.1342),
  Porto: city('PT', 41.1496, -8.611, 41.2421, -8.6786),
  Lagos: city('PT', 37.1028, -8.673, 37.0144, -7.9659),
  Madrid: city('ES', 40.4168, -3.7038, 40.4719, -3.5626),
  Santiago: city('ES', 42.8782, -8.5448, 42.8963, -8.4151),
  Paris: city('FR', 48.8566, 2.3522, 49.0097, 2.5479),
  Berlin: city('DE', 52.52, 13.405, 52.3667, 13.5033),
  London: city('GB', 51.5074, -0.1278, 51.47, -0.4543),
  Helsinki: city('FI', 60.1699, 24.9384, 60.3172, 24.9633),
  Stockholm: city('SE', 59.3193, 18.0686, 59.6498, 17.9238),
  Istanbul: city('TR', 41.04, 28.98, 41.2753, 28.7519),
  Tbilisi: city('GE', 41.7151, 44.7971, 41.6692, 44.9547),
  Bangkok: city('TH', 13.7463, 100.5318, 13.69, 100.7501),
  'Chiang Mai': city('TH', 18.83, 99.02, 18.7668, 98.9626),
  'Da Nang': city('VN', 16.0, 108.26, 16.0439, 108.1994),
  Seoul: city('KR', 37.5665, 126.978, 37.4602, 126.4407),
  Tokyo: city('JP', 35.6895, 139.6917, 35.5494, 139.7798),
  Kyoto: city('JP', 35.0116, 135.7681, 34.4347, 135.2441),
  Sydney: city('AU', -33.8688, 151.2093, -33.9399, 151.1753),
};

export type CityName = keyof typeof CITIES;
