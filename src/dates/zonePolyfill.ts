// Hermes cannot give a named zone's offset, which @date-fns/tz asks for. Load this before any date rule runs there.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
