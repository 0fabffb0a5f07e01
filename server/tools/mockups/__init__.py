"""Generates colour-independent flat-lay garment maps from `catalogue/measurements.csv`.

For each side of a style:

1. `pattern` drafts the panel outlines.
2. `folds`, `fabric` and `cloth` seed a height field with folds and relax it under gravity.
3. `body`, `sleeves`, `neck`, `pocket` and `hood` add seams and rib; `garment` stacks the panels.
4. `lighting` shades the stack and `export` writes the maps.

Lengths are centimetres unless a name says otherwise, with x = 0 on the centre line, y = 0 at the
high point of the shoulder and y increasing downwards. Angles are degrees below the horizontal.
A `sign` is -1 for the left half of the image and 1 for the right half. A `*_RANGE` constant holds
the bounds of a uniform distribution. One random generator serves a whole side, so reordering the
calls that consume it changes the folds of every style.
"""
