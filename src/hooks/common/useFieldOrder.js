import { useEffect, useLayoutEffect, useReducer, useState } from 'react';

/**
 * A form's inputs in the order drawn. When one comes or goes they all line up
 * again, since React runs effects in that order.
 */
export function useFieldOrder() {
  const [inputs, lineUp] = useReducer(() => [], []);
  return { inputs, lineUp };
}

/** An input's props for Return: on to the next field, or from the last to `submit`. */
export function useReturnKey(
  { fieldOrder: { inputs, lineUp }, submit },
  input,
) {
  const [linedUp, setLinedUp] = useState(null);
  useLayoutEffect(() => {
    lineUp();
    return lineUp;
  }, [lineUp]);
  useLayoutEffect(() => {
    inputs.push(input);
  }, [inputs, input]);
  useEffect(() => setLinedUp(inputs), [inputs]);

  // iOS labels a number pad's key only as the field gains one, so it gets no guess.
  if (linedUp !== inputs) {
    return {};
  }
  const next = inputs[inputs.indexOf(input) + 1];
  return next
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => next.current.focus(),
      }
    : { returnKeyType: 'done', onSubmitEditing: submit };
}
