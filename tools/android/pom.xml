<?xml version="1.0" encoding="UTF-8"?>
<!-- Lints all Kotlin, and compiles and tests com.keyglot.jvm, without the Android SDK. Gradle builds the app. -->
<project xmlns="http://maven.apache.org/POM/4.0.0"
    xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
    xsi:schemaLocation="http://maven.apache.org/POM/4.0.0 https://maven.apache.org/xsd/maven-4.0.0.xsd">
    <modelVersion>4.0.0</modelVersion>
    <groupId>com.keyglot</groupId>
    <artifactId>kotlin-checks</artifactId>
    <version>1</version>

    <properties>
        <project.build.sourceEncoding>UTF-8</project.build.sourceEncoding>
        <!-- The same as kotlinVersion in android/build.gradle. -->
        <kotlin.version>2.3.21</kotlin.version>
        <app.sources>${project.basedir}/../../android/app/src</app.sources>
    </properties>

    <dependencies>
        <dependency>
            <groupId>org.jetbrains.kotlin</groupId>
            <artifactId>kotlin-stdlib</artifactId>
            <version>${kotlin.version}</version>
        </dependency>
        <dependency>
            <groupId>junit</groupId>
            <artifactId>junit</artifactId>
            <version>4.13.2</version>
            <scope>test</scope>
        </dependency>
    </dependencies>

    <build>
        <directory>${project.basedir}/../../build/kotlin</directory>
        <sourceDirectory>${app.sources}/main/java/com/keyglot/jvm</sourceDirectory>
        <testSourceDirectory>${app.sources}/test/java</testSourceDirectory>
        <plugins>
            <plugin>
                <groupId>org.jetbrains.kotlin</groupId>
                <artifactId>kotlin-maven-plugin</artifactId>
                <version>${kotlin.version}</version>
                <configuration>
                    <jvmTarget>17</jvmTarget>
                    <args>
                        <arg>-Werror</arg>
                    </args>
                </configuration>
                <executions>
                    <execution>
                        <goals>
                            <goal>compile</goal>
                            <goal>test-compile</goal>
                        </goals>
                    </execution>
                </executions>
            </plugin>
            <plugin>
                <artifactId>maven-surefire-plugin</artifactId>
                <version>3.5.2</version>
                <configuration>
                    <failIfNoTests>true</failIfNoTests>
                </configuration>
            </plugin>
            <plugin>
                <groupId>com.github.gantsign.maven</groupId>
                <artifactId>ktlint-maven-plugin</artifactId>
                <version>3.5.0</version>
                <configuration>
                    <sourceRoots>
                        <sourceRoot>${app.sources}/main/java</sourceRoot>
                    </sourceRoots>
                    <includeScripts>false</includeScripts>
                </configuration>
            </plugin>
        </plugins>
    </build>
</project>
