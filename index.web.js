import './dev/entry';
