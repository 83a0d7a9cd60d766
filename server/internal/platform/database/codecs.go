package database

import (
	pgxdecimal "github.com/jackc/pgx-shopspring-decimal"
	"github.com/jackc/pgx/v5/pgtype"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

func registerCodecs(types *pgtype.Map) {
	pgxdecimal.Register(types)
	pgxuuid.Register(types)
	types.RegisterType(&pgtype.Type{
		Name: "numeric", OID: pgtype.NumericOID,
		Codec: directScanCodec{pgxdecimal.NumericCodec{}, pgxdecimal.TryWrapNumericScanPlan},
	})
	types.RegisterType(&pgtype.Type{
		Name: "uuid", OID: pgtype.UUIDOID,
		Codec: directScanCodec{pgxuuid.UUIDCodec{}, pgxuuid.TryWrapUUIDScanPlan},
	})
}

// directScanCodec scans through an adapter's plan. pgx would otherwise prefer the target's sql.Scanner,
// which formats each binary value as text and parses it again.
type directScanCodec struct {
	pgtype.Codec
	tryWrapPlan pgtype.TryWrapScanPlanFunc
}

func (c directScanCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if wrapper, adaptedTarget, isAdapted := c.tryWrapPlan(target); isAdapted {
		wrapper.SetNext(c.Codec.PlanScan(types, oid, format, adaptedTarget))
		return wrapper
	}
	return c.Codec.PlanScan(types, oid, format, target)
}
