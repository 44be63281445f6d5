import totals from './totals';

export default [...totals];
