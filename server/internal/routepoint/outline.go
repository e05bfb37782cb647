package routepoint

import (
	"bytes"
	_ "embed"
	"encoding/binary"
	"fmt"
	"sync"

	"github.com/paulmach/orb"
)

// scripts/geodata/ring-encoding.ts defines the file format and these values.
const (
	gridUnitsPerDegree = 500
	countryCodeLength  = 2
)

//go:embed generated/countries.bin
var encodedOutlines []byte

// outline is an outer ring or a hole of a country.
type outline struct {
	country string
	ring    orb.Ring
	bound   orb.Bound
}

var loadOutlines = sync.OnceValue(func() []outline {
	var outlines []outline
	for buffer := bytes.NewBuffer(encodedOutlines); buffer.Len() > 0; {
		country := string(buffer.Next(countryCodeLength))
		ring := decodeRing(buffer)
		outlines = append(outlines, outline{country: country, ring: ring, bound: ring.Bound()})
	}
	return outlines
})

// ListOutlines returns copies of the country rings whose bounding boxes intersect bound. A ring that
// spans the antimeridian continues past longitude 180.
func ListOutlines(bound orb.Bound) []orb.Ring {
	var rings []orb.Ring
	for _, outline := range loadOutlines() {
		if outline.bound.Intersects(bound) {
			rings = append(rings, outline.ring.Clone())
		}
	}
	return rings
}

func decodeRing(buffer *bytes.Buffer) orb.Ring {
	ring := make(orb.Ring, mustReadVarint(buffer))
	var x, y int64
	for index := range ring {
		x += mustReadVarint(buffer)
		y += mustReadVarint(buffer)
		ring[index] = orb.Point{float64(x) / gridUnitsPerDegree, float64(y) / gridUnitsPerDegree}
	}
	return ring
}

func mustReadVarint(buffer *bytes.Buffer) int64 {
	value, err := binary.ReadVarint(buffer)
	if err != nil {
		panic(fmt.Errorf("decode embedded countries.bin: %w", err))
	}
	return value
}
