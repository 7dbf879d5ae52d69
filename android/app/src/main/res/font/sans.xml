<?xml version="1.0" encoding="utf-8"?>
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/sourcesans3_regular" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/sourcesans3_it" app:fontStyle="italic" app:fontWeight="400" />
    <font app:font="@font/sourcesans3_semibold" app:fontStyle="normal" app:fontWeight="600" />
    <font app:font="@font/sourcesans3_bold" app:fontStyle="normal" app:fontWeight="700" />
    <font app:font="@font/sourcesans3_boldit" app:fontStyle="italic" app:fontWeight="700" />
</font-family>
