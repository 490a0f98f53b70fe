import { soundsIn } from '../search';

const OTHER_CITIES = `Agra Ahmedabad Bangalore Bengaluru Bhopal Bhubaneswar
  Bombay Calcutta Chandigarh Chennai Coimbatore Delhi Goa Gurgaon Indore Jaipur
  Kanpur Kochi Kolkata Lucknow Madras Madurai Mumbai Mysore Nagpur Noida Patna
  Pune Raipur Surat Varanasi
  Adilabad Anantapur Bidar Guntur Kadapa Kakinada Karimnagar Kazipet Khammam
  Kurnool Mahbubnagar Nanded Nellore Nizamabad Raichur Rajahmundry Siddipet
  Suryapet Tirupati Vijayawada Vikarabad Visakhapatnam Vizag Warangal`;

const SOUNDS = new Set(soundsIn(OTHER_CITIES));

/**
 * Whether the text names one of India's or the region's large cities. Patna is
 * not a slip for Patny, and "Mumbai airport" is not the one here.
 */
export function namesAnotherCity(text: string): boolean {
  const sounds = soundsIn(text);
  return [...sounds, sounds.join('')].some((sound) => SOUNDS.has(sound));
}
