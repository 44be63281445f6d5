import counting from './counting';
import places from './places';
import totals from './totals';

export default [...totals, ...counting, ...places];
