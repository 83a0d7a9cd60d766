package identity

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/draw"
	"image/png"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
)

const maxLogoPixels = 1200

func getLogo(ctx context.Context, tx *database.Tx) (identityapi.CompanyLogo, error) {
	content, err := db.New(tx).GetLogo(ctx, db.GetLogoParams{CompanyID: tx.Actor.CompanyID})
	if errors.Is(err, pgx.ErrNoRows) {
		return identityapi.CompanyLogo{}, nil
	}
	return identityapi.CompanyLogo{Png: &content}, err
}

func updateLogo(ctx context.Context, tx *database.Tx, uploaded []byte) (identityapi.CompanyLogo, error) {
	content, err := normalizeLogo(uploaded)
	if err != nil {
		return identityapi.CompanyLogo{}, err
	}
	tx.Publish(commonapi.RecordTypeCompany, event.Updated, tx.Actor.CompanyID, uuid.Nil)
	return identityapi.CompanyLogo{Png: &content}, db.New(tx).UpsertLogo(ctx, db.UpsertLogoParams{CompanyID: tx.Actor.CompanyID, Png: content})
}

func deleteLogo(ctx context.Context, tx *database.Tx) error {
	tx.Publish(commonapi.RecordTypeCompany, event.Updated, tx.Actor.CompanyID, uuid.Nil)
	return db.New(tx).DeleteLogo(ctx, db.DeleteLogoParams{CompanyID: tx.Actor.CompanyID})
}

// normalizeLogo re-encodes a PNG with 8 bits a channel and no interlacing, which package pdf requires.
func normalizeLogo(uploaded []byte) ([]byte, error) {
	size, err := png.DecodeConfig(bytes.NewReader(uploaded))
	if err == nil && max(size.Width, size.Height) > maxLogoPixels {
		return nil, apperror.Invalid("png", "too_large", "the image is %d by %d pixels; the limit is %d", size.Width, size.Height, maxLogoPixels)
	}
	decoded, err := png.Decode(bytes.NewReader(uploaded))
	if err != nil {
		return nil, apperror.Invalid("png", "invalid", "the image is not a PNG: %v", err)
	}
	converted := image.NewNRGBA(decoded.Bounds())
	draw.Draw(converted, converted.Bounds(), decoded, decoded.Bounds().Min, draw.Src)
	var encoded bytes.Buffer
	err = png.Encode(&encoded, converted)
	return encoded.Bytes(), err
}
