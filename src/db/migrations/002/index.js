import counting from './counting';
import gas from './gas';
import places from './places';
import stretches from './stretches';

export default [...counting, ...stretches, ...places, ...gas];
