import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/ionicons.json';
import font from '../../assets/ionicons.ttf';

/** Only those that the source names, a seventh of the font. `npm run icons` takes in a new one. */
export const Ionicons = createIconSet(glyphs, 'ionicons', font);
