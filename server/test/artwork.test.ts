import { fabrics, occasions } from '@home-saree/domain/rules/sarees';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawSaree, sareeViews } from '../src/demo/artwork';
import { demoCategories, demoSarees } from '../src/demo/catalogue';

const distinct = (values) => new Set(values);

describe('the demo catalogue', () => {
  it('has 60 sarees, each with its own tag code and name', () => {
    expect(distinct(demoSarees.map((saree) => saree.sku)).size).toBe(60);
    expect(distinct(demoSarees.map((saree) => saree.name)).size).toBe(60);
  });

  it('has something on sale under every category, fabric and occasion', () => {
    const onSale = demoSarees.filter((saree) => saree.stock > 0);
    expect(distinct(onSale.map((saree) => saree.category))).toEqual(distinct(demoCategories));
    expect(distinct(onSale.map((saree) => saree.fabric))).toEqual(distinct(fabrics));
    expect(distinct(onSale.flatMap((saree) => saree.occasions))).toEqual(distinct(occasions));
  });

  it('never puts one colour or weave twice in a row', () => {
    const repeats = demoSarees
      .slice(1)
      .filter(
        (saree, index) =>
          saree.colour === demoSarees[index].colour || saree.weave === demoSarees[index].weave,
      );
    expect(repeats).toEqual([]);
  });
});

describe('drawing a saree', { timeout: 60_000 }, () => {
  const designOf = (name) => demoSarees.find((saree) => saree.name === name).design;
  const design = designOf('Peacock Blue Kanjivaram Silk');

  it('gives three different 3:4 JPEGs', async () => {
    const pictures = await Promise.all(sareeViews.map((view) => drawSaree(design, view)));
    for (const picture of pictures) {
      expect(await sharp(picture).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    }
    expect(distinct(pictures.map((picture) => picture.toString('base64'))).size).toBe(3);
  });

  it('gives the same picture every time', async () => {
    const first = await drawSaree(design, 'folded');
    expect(first.equals(await drawSaree(design, 'folded'))).toBe(true);
  });

  it.each([
    ['Sindoor Red Banarasi Katan Silk', 0],
    ['Emerald Green Korvai Kanjivaram', 1],
    ['Royal Blue Banarasi Katan Silk', 2],
  ])('draws the body of the %s in that colour', async (name, channel) => {
    const picture = await drawSaree(designOf(name), 'border');
    const body = await sharp(picture).extract({ left: 0, top: 0, width: 1200, height: 500 }).toBuffer();
    const means = (await sharp(body).stats()).channels.map(({ mean }) => mean);
    expect(means.indexOf(Math.max(...means))).toBe(channel);
  });
});
